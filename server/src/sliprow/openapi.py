"""The OpenAPI document from which the app's types are generated."""

from typing import Any

from pydantic.json_schema import models_json_schema

from sliprow.app import create_routed_app
from sliprow.events.schemas import EventSubscription, LiveEvent


def build_openapi_document() -> dict[str, Any]:
    document = create_routed_app().openapi()
    # OpenAPI cannot describe a WebSocket, so only the schemas of its messages are added.
    _, event_schemas = models_json_schema(
        [(EventSubscription, "validation"), (LiveEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(event_schemas["$defs"])
    return document
