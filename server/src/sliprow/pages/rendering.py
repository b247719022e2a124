"""Renders the HTML pages that open in a browser."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

environment = Environment(
    loader=PackageLoader("sliprow.pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(
    template_name: str, status: HTTPStatus = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    return HTMLResponse(environment.get_template(template_name).render(variables), status)
