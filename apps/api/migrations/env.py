from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlalchemy import NullPool, create_engine

import palmares
from palmares.database import get_sqlalchemy_url
from palmares.models import Base
from palmares.settings import DatabaseSettings

# Importing a feature's models registers its tables in Base.metadata.
for module in walk_packages(palmares.__path__, "palmares."):
    if module.name.endswith(".models"):
        import_module(module.name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
