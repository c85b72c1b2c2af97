"""The SQLAlchemy engine and the declarative base."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

import pydantic_core
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Table, Text, Uuid, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from lotwerk.settings import DatabaseSettings

JsonObject = dict[str, Any]

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(14, 2))]
UnitPriceColumn = Annotated[Decimal, mapped_column(Numeric(14, 5))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(14, 3))]
PercentageColumn = Annotated[Decimal, mapped_column(Numeric(6, 2))]

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

SESSION_SETTINGS = {
    # The feeds read timestamps as JSON, which PostgreSQL formats in this time zone.
    "timezone": "UTC",
    # If a server's host vanishes during a write, PostgreSQL releases the company's lock after a
    # minute, and not after the system's default of two hours.
    "tcp_keepalives_idle": "30s",
    "tcp_keepalives_interval": "10s",
    "tcp_user_timeout": "60s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
            list[str]: ARRAY(Text),
            list[UUID]: ARRAY(Uuid),
            JsonObject: JSONB(none_as_null=True),
            list[JsonObject]: JSONB(none_as_null=True),
        },
    )

    @classmethod
    def get_table(cls) -> Table:
        """Return the table, for a statement that should skip the ORM's work on each execution."""
        return cls.metadata.tables[cls.__tablename__]


def serialize_json(value: object) -> str:
    """Serialize a JSONB value, which may contain decimals, UUIDs and dates."""
    return pydantic_core.to_json(value).decode()


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        # Opening an overflow connection for one request costs more than waiting for a pooled one.
        max_overflow=0,
        # The most recently used connection has the statements prepared and planned.
        pool_use_lifo=True,
        connect_args={"prepared_statement_cache_size": 300, "server_settings": SESSION_SETTINGS},
        json_serializer=serialize_json,
        json_deserializer=pydantic_core.from_json,
        # Statement parameters are personal data and must not reach the log through an exception.
        hide_parameters=True,
    )
