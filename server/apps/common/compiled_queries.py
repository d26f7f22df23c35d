"""Querysets that are compiled to SQL once per process, for the most frequent requests.

Building and compiling a queryset costs several times more than running an indexed query. Use a
plain queryset unless the benchmark shows that cost. This is the only module that uses Django's SQL
compiler, which is not a public API, so its tests compare each kind of result with the ORM's.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, NamedTuple, TypeVar

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import CharField, Expression, Field, Model, QuerySet
from django.db.models.query import get_related_populators

ModelType = TypeVar("ModelType", bound=Model)


class Parameter(Expression):
    """A value that each execution supplies by `name`. It is text unless `output_field` is given."""

    def __init__(self, name: str, output_field: Field | None = None) -> None:
        super().__init__(output_field or CharField())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return "%s", [self]


class Statement(NamedTuple):
    sql: str
    parameters: Sequence[Any]
    compiler: Any
    converters: Any


@dataclass
class CompiledQuery(Generic[ModelType]):
    """A `queryset` whose filters hold a `Parameter` for each value that varies, such as now."""

    queryset: QuerySet[ModelType, Any]

    def fetch_rows(self, **values: Any) -> list[Sequence[Any]]:
        """Return the rows of a `values_list` queryset."""
        statement, connection = self._statement, connections[DEFAULT_DB_ALIAS]
        parameters = [
            parameter.output_field.get_db_prep_value(values[parameter.name], connection)
            if isinstance(parameter, Parameter)
            else parameter
            for parameter in statement.parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(statement.sql, parameters)
            rows: Iterable[Sequence[Any]] = cursor.fetchall()
        return list(statement.compiler.apply_converters(rows, statement.converters))

    def fetch_instances(self, **values: Any) -> list[ModelType]:
        """Return model instances. `only`, `select_related` and `annotate` apply."""
        return [self._build_instance(row) for row in self.fetch_rows(**values)]

    def fetch_first_instance(self, **values: Any) -> ModelType | None:
        return next(iter(self.fetch_instances(**values)), None)

    def _build_instance(self, row: Sequence[Any]) -> ModelType:
        indexes_by_name = self._column_indexes_by_field_name
        instance = self.queryset.model.from_db(
            DEFAULT_DB_ALIAS,
            list(indexes_by_name),
            [row[index] for index in indexes_by_name.values()],
        )
        for populator in self._related_populators:
            populator.populate(row, instance)
        for name, index in self._statement.compiler.annotation_col_map.items():
            setattr(instance, name, row[index])
        return instance

    @cached_property
    def _statement(self) -> Statement:
        compiler = self.queryset.query.clone().get_compiler(DEFAULT_DB_ALIAS)
        sql, parameters = compiler.as_sql()
        converters = compiler.get_converters([column for column, _, _ in compiler.select])
        return Statement(sql, parameters, compiler, converters)

    @cached_property
    def _column_indexes_by_field_name(self) -> dict[str, int]:
        compiler = self._statement.compiler
        indexes = compiler.klass_info["select_fields"]
        return {compiler.select[index][0].target.attname: index for index in indexes}

    @cached_property
    def _related_populators(self) -> list[Any]:
        compiler = self._statement.compiler
        # The stubs describe Django 6.1, which adds a `fetch_mode` argument.
        return get_related_populators(compiler.klass_info, compiler.select, DEFAULT_DB_ALIAS)  # type: ignore[call-arg]
