from collections.abc import Iterable

from django.db.models import BooleanField, F, Func, Value


class IsAnyOf(Func):
    """Like `__in`, for thousands of strings without commas.

    They travel as one parameter, where `__in` would prepare and escape each in Python.
    """

    template = "%(expressions)s, ','))"
    arg_joiner = " = ANY(string_to_array("
    output_field = BooleanField()

    def __init__(self, field_name: str, values: Iterable[str]) -> None:
        super().__init__(F(field_name), Value(",".join(values)))
