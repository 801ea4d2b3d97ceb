from sqlalchemy import ARRAY, Computed, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base

POPULAR_GAME_COUNT = 15_000


class CatalogueGameModel(Base):
    __tablename__ = "catalogue_games"
    __table_args__ = (
        Index(None, "title_keys", postgresql_using="gin"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(
            "ix_catalogue_games_popular_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where="is_popular",
        ),
    )

    # 1 is the game that the most users rated.
    popularity_rank: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    catalogue_id: Mapped[int]
    name: Mapped[str]
    year: Mapped[int | None]
    thumbnail_url: Mapped[str | None]
    min_players: Mapped[int | None]
    max_players: Mapped[int | None]
    # The normalized name and alternate names: as an array for exact matches, and joined by
    # spaces for substring matches.
    title_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_text: Mapped[str]
    # A column, because for a range of ranks the planner would scan the primary key instead.
    is_popular: Mapped[bool] = mapped_column(
        Computed(f"popularity_rank <= {POPULAR_GAME_COUNT}", persisted=True)
    )


class CatalogueAttributionModel(Base):
    """The credit line of the imported file: at most one row."""

    __tablename__ = "catalogue_attributions"

    text: Mapped[str] = mapped_column(primary_key=True)
