from alembic import context

import wislat.auth.tables
import wislat.sync.tables  # noqa: F401 (the imports register the tables in `metadata`)
from wislat.config import DatabaseSettings
from wislat.database import create_database_engine, metadata

# A caller of Alembic's API can pass its settings. The command line uses the environment.
settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()

engine.dispose()
