"""Renders the pages of the consent screen and the mail catcher."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

environment = Environment(loader=PackageLoader("dev"), autoescape=True, undefined=StrictUndefined)


def render_dev_page(template_name: str, **variables: object) -> HTMLResponse:
    return HTMLResponse(environment.get_template(template_name).render(variables))
