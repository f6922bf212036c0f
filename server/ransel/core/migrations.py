from alembic import command
from alembic.config import Config


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "ransel:migrations")
    return config


def upgrade_database() -> None:
    """Migrate the database at DATABASE_URL to the latest schema."""
    command.upgrade(build_alembic_config(), "head")
