from importlib import import_module

from alembic import context

from ransel.core.database import get_engine
from ransel.core.models import Base

# Importing the application registers every model in Base.metadata.
import_module("ransel.app")

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
