"""Checks requests against the discovery documents that google-api-python-client bundles."""

import json
import re
from collections.abc import Iterator, Mapping
from functools import cache
from typing import Any

from googleapiclient.discovery_cache import get_static_doc

from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.model import Json

API_VERSIONS = {"sheets": "v4", "drive": "v3"}
PYTHON_TYPES: dict[str, tuple[type, ...]] = {
    "array": (list,),
    "boolean": (bool,),
    "integer": (int,),
    "number": (int, float),
    "object": (dict,),
    "string": (str,),
}
MAX_INT32 = 2**31 - 1

FieldPath = tuple[str, ...]


@cache
def load_document(api_name: str) -> Json:
    document: Json = json.loads(get_static_doc(api_name, API_VERSIONS[api_name]))
    return document


class ApiMethod:
    """One method of a discovery document, by its id, such as `drive.files.get`."""

    def __init__(self, method_id: str) -> None:
        api_name, *resource_names, method_name = method_id.split(".")
        self._document = resource = load_document(api_name)
        for name in resource_names:
            resource = resource["resources"][name]
        self._method = resource["methods"][method_name]
        self.scopes = set(self._method["scopes"])

    def validate_request(self, query: Mapping[str, str], body: Json) -> None:
        for name in query:
            if name not in self._method["parameters"] | self._document["parameters"]:
                raise GoogleError(400, f'Unknown name "{name}": Cannot bind query parameter.')
        for path in parse_field_mask(query.get("fields", "")):
            self._validate_path(self._method["response"], path)
        if "request" in self._method:
            self._validate_value(self._method["request"], body, "request")

    def _resolve_schema(self, schema: Json) -> Json:
        resolved: Json = self._document["schemas"][schema["$ref"]] if "$ref" in schema else schema
        return resolved

    def _validate_path(self, schema: Json, path: FieldPath) -> None:
        for name in path:
            properties = self._resolve_schema(schema.get("items", schema)).get("properties", {})
            if name not in properties:
                raise GoogleError(400, f"Invalid field selection {'.'.join(path)}")
            schema = properties[name]

    def _validate_value(self, schema: Json, value: Any, location: str) -> None:
        schema = self._resolve_schema(schema)
        is_valid = type(value) in PYTHON_TYPES[schema["type"]]
        if is_valid and "enum" in schema:
            is_valid = value in schema["enum"]
        if is_valid and schema.get("format") == "int32":
            is_valid = abs(value) <= MAX_INT32
        if not is_valid:
            raise GoogleError(400, f"Invalid value at '{location}'")
        if isinstance(value, list):
            for index, item in enumerate(value):
                self._validate_value(schema["items"], item, f"{location}[{index}]")
        elif isinstance(value, dict):
            for name, item in value.items():
                item_schema = schema.get("properties", {}).get(name)
                if item_schema is None or item_schema.get("deprecated"):
                    raise GoogleError(400, f"Unknown name \"{name}\" at '{location}'")
                self._validate_value(item_schema, item, f"{location}.{name}")


def parse_field_mask(mask: str) -> list[FieldPath]:
    """Expand a mask such as `a(b,c.d)` into the paths `(a, b)` and `(a, c, d)`."""
    return list(_parse_paths(iter(re.findall(r"[\w.]+\(?|\)", mask))))


def _parse_paths(tokens: Iterator[str]) -> Iterator[FieldPath]:
    for token in tokens:
        if token == ")":
            return
        path = tuple(token.removesuffix("(").split("."))
        if token.endswith("("):
            yield from (path + child for child in _parse_paths(tokens))
        else:
            yield path


def select_fields(value: Any, paths: list[FieldPath]) -> Any:
    """Return the parts of `value` that `paths` name; all of it if `paths` is empty."""
    if not paths or () in paths:
        return value
    if isinstance(value, list):
        return [select_fields(item, paths) for item in value]
    return {
        name: select_fields(item, child_paths)
        for name, item in value.items()
        if (child_paths := [path[1:] for path in paths if path[0] == name])
    }
