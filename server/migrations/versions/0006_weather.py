"""Create the climate normal and weather forecast tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "climate_normal",
        sa.Column("region", sa.String, primary_key=True),
        sa.Column("month", sa.Integer, primary_key=True),
        sa.Column("max_temperature_celsius", sa.Float, nullable=False),
        sa.Column("rain_day_count", sa.Float, nullable=False),
    )
    op.create_table(
        "weather_forecast",
        sa.Column("region", sa.String, primary_key=True),
        sa.Column("forecast_date", sa.Date, primary_key=True),
        sa.Column("max_temperature_celsius", sa.Float, nullable=False),
        sa.Column("precipitation_percent", sa.Integer, nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("weather_forecast")
    op.drop_table("climate_normal")
