"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "catalogue_attributions",
        sa.Column("text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("text", name=op.f("pk_catalogue_attributions")),
    )
    op.create_table(
        "catalogue_games",
        sa.Column("popularity_rank", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("catalogue_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("min_players", sa.Integer(), nullable=True),
        sa.Column("max_players", sa.Integer(), nullable=True),
        sa.Column("title_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "is_popular",
            sa.Boolean(),
            sa.Computed("popularity_rank <= 15000", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("popularity_rank", name=op.f("pk_catalogue_games")),
    )
    op.create_index(
        "ix_catalogue_games_popular_search_text",
        "catalogue_games",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where="is_popular",
    )
    op.create_index(
        op.f("ix_catalogue_games_search_text"),
        "catalogue_games",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_catalogue_games_title_keys"),
        "catalogue_games",
        ["title_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "epochs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_epochs")),
    )
    op.create_table(
        "media_files",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_media_files")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limits")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_avatar_url"), "users", ["avatar_url"], unique=False)
    op.create_table(
        "leagues",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("join_code", sa.Text(), nullable=True),
        sa.Column("latest_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_leagues_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leagues")),
        sa.UniqueConstraint("join_code", name=op.f("uq_leagues_join_code")),
    )
    op.create_index(op.f("ix_leagues_owner_id"), "leagues", ["owner_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "applied_changes",
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("warning_code", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('applied', 'conflict')", name=op.f("ck_applied_changes_status")
        ),
        sa.ForeignKeyConstraint(
            ["league_id"], ["leagues.id"], name=op.f("fk_applied_changes_league_id")
        ),
        sa.PrimaryKeyConstraint("change_id", "league_id", name=op.f("pk_applied_changes")),
    )
    op.create_table(
        "championships",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("points_table", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("counted_round_limit", sa.Integer(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'finished') = (finished_at IS NOT NULL)",
            name=op.f("ck_championships_finished_at"),
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'active', 'finished')", name=op.f("ck_championships_status")
        ),
        sa.ForeignKeyConstraint(
            ["league_id"], ["leagues.id"], name=op.f("fk_championships_league_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_championships")),
        sa.UniqueConstraint("league_id", "id", name=op.f("uq_championships_league_id_id")),
    )
    op.create_index(
        op.f("ix_championships_league_id_version_id"),
        "championships",
        ["league_id", "version", "id"],
        unique=False,
    )
    op.create_table(
        "games",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("catalogue_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("min_players", sa.Integer(), nullable=True),
        sa.Column("max_players", sa.Integer(), nullable=True),
        sa.Column("is_lowest_score_best", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_games_league_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
        sa.UniqueConstraint("league_id", "id", name=op.f("uq_games_league_id_id")),
    )
    op.create_index(
        op.f("ix_games_league_id_version_id"), "games", ["league_id", "version", "id"], unique=False
    )
    op.create_table(
        "players",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_former_member", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_players_league_id")),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["players.id"], name=op.f("fk_players_merged_into_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_players_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
        sa.UniqueConstraint("league_id", "id", name=op.f("uq_players_league_id_id")),
    )
    op.create_index(
        op.f("ix_players_league_id_version"), "players", ["league_id", "version"], unique=False
    )
    op.create_index(op.f("ix_players_user_id"), "players", ["user_id"], unique=False)
    op.create_table(
        "final_standings",
        sa.Column("championship_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("round_win_count", sa.Integer(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id", "championship_id"],
            ["championships.league_id", "championships.id"],
            name=op.f("fk_final_standings_league_id_championship_id"),
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "player_id"],
            ["players.league_id", "players.id"],
            name=op.f("fk_final_standings_league_id_player_id"),
        ),
        sa.PrimaryKeyConstraint("championship_id", "index", name=op.f("pk_final_standings")),
        sa.UniqueConstraint(
            "player_id",
            "championship_id",
            name=op.f("uq_final_standings_player_id_championship_id"),
        ),
    )
    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"], ["leagues.id"], name=op.f("fk_memberships_league_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_memberships_player_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("user_id", "league_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_league_id"), "memberships", ["league_id"], unique=False)
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("championship_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.CheckConstraint("status IN ('open', 'closed')", name=op.f("ck_rounds_status")),
        sa.ForeignKeyConstraint(
            ["league_id", "championship_id"],
            ["championships.league_id", "championships.id"],
            name=op.f("fk_rounds_league_id_championship_id"),
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "game_id"],
            ["games.league_id", "games.id"],
            name=op.f("fk_rounds_league_id_game_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
        sa.UniqueConstraint(
            "championship_id",
            "index",
            deferrable=True,
            name=op.f("uq_rounds_championship_id_index"),
        ),
        sa.UniqueConstraint("league_id", "id", name=op.f("uq_rounds_league_id_id")),
    )
    op.create_table(
        "matches",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("is_rated", sa.Boolean(), nullable=False),
        sa.Column("is_cooperative_win", sa.Boolean(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("logged_by", sa.Uuid(), nullable=True),
        sa.Column("has_conflict", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(format = 'cooperative') = (is_cooperative_win IS NOT NULL)",
            name=op.f("ck_matches_cooperative_win"),
        ),
        sa.CheckConstraint(
            "NOT (format = 'cooperative' AND is_rated)", name=op.f("ck_matches_cooperative_unrated")
        ),
        sa.CheckConstraint(
            "format IN ('individual', 'teams', 'cooperative')", name=op.f("ck_matches_format")
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "game_id"],
            ["games.league_id", "games.id"],
            name=op.f("fk_matches_league_id_game_id"),
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "round_id"],
            ["rounds.league_id", "rounds.id"],
            name=op.f("fk_matches_league_id_round_id"),
        ),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_matches_league_id")),
        sa.ForeignKeyConstraint(["logged_by"], ["users.id"], name=op.f("fk_matches_logged_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("league_id", "id", name=op.f("uq_matches_league_id_id")),
    )
    op.create_index(
        op.f("ix_matches_league_id_version_id"),
        "matches",
        ["league_id", "version", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_matches_logged_by"), "matches", ["logged_by"], unique=False)
    op.create_index(op.f("ix_matches_round_id"), "matches", ["round_id"], unique=False)
    op.create_table(
        "match_results",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("score", sa.Double(), nullable=True),
        sa.Column("team_index", sa.Integer(), nullable=True),
        sa.CheckConstraint("position BETWEEN 1 AND 12", name=op.f("ck_match_results_position")),
        sa.ForeignKeyConstraint(
            ["league_id", "match_id"],
            ["matches.league_id", "matches.id"],
            name=op.f("fk_match_results_league_id_match_id"),
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "player_id"],
            ["players.league_id", "players.id"],
            name=op.f("fk_match_results_league_id_player_id"),
        ),
        sa.PrimaryKeyConstraint("match_id", "index", name=op.f("pk_match_results")),
        sa.UniqueConstraint(
            "player_id", "match_id", name=op.f("uq_match_results_player_id_match_id")
        ),
    )
    op.create_table(
        "match_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_version", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("resulting_version", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "action IN ('edit', 'delete', 'restore', 'conflict')",
            name=op.f("ck_match_revisions_action"),
        ),
        sa.ForeignKeyConstraint(
            ["league_id", "match_id"],
            ["matches.league_id", "matches.id"],
            name=op.f("fk_match_revisions_league_id_match_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_revisions_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_revisions")),
    )
    op.create_index(
        op.f("ix_match_revisions_league_id_created_at"),
        "match_revisions",
        ["league_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_match_revisions_match_id"), "match_revisions", ["match_id"], unique=False
    )
    op.create_index(
        op.f("ix_match_revisions_user_id"), "match_revisions", ["user_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_change_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["league_id", "match_id"],
            ["matches.league_id", "matches.id"],
            name=op.f("fk_photos_league_id_match_id"),
        ),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_photos_league_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_photos_storage_key")),
    )
    op.create_index(
        op.f("ix_photos_league_id_version_id"),
        "photos",
        ["league_id", "version", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_match_id"), "photos", ["match_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_match_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_league_id_version_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_match_revisions_user_id"), table_name="match_revisions")
    op.drop_index(op.f("ix_match_revisions_match_id"), table_name="match_revisions")
    op.drop_index(op.f("ix_match_revisions_league_id_created_at"), table_name="match_revisions")
    op.drop_table("match_revisions")
    op.drop_table("match_results")
    op.drop_index(op.f("ix_matches_round_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_logged_by"), table_name="matches")
    op.drop_index(op.f("ix_matches_league_id_version_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_table("rounds")
    op.drop_index(op.f("ix_memberships_league_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("final_standings")
    op.drop_index(op.f("ix_players_user_id"), table_name="players")
    op.drop_index(op.f("ix_players_league_id_version"), table_name="players")
    op.drop_table("players")
    op.drop_index(op.f("ix_games_league_id_version_id"), table_name="games")
    op.drop_table("games")
    op.drop_index(op.f("ix_championships_league_id_version_id"), table_name="championships")
    op.drop_table("championships")
    op.drop_table("applied_changes")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_leagues_owner_id"), table_name="leagues")
    op.drop_table("leagues")
    op.drop_index(op.f("ix_users_avatar_url"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limits")
    op.drop_table("media_files")
    op.drop_table("epochs")
    op.drop_index(
        op.f("ix_catalogue_games_title_keys"), table_name="catalogue_games", postgresql_using="gin"
    )
    op.drop_index(
        op.f("ix_catalogue_games_search_text"),
        table_name="catalogue_games",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_catalogue_games_popular_search_text",
        table_name="catalogue_games",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where="is_popular",
    )
    op.drop_table("catalogue_games")
    op.drop_table("catalogue_attributions")
