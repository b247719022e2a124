"""`sliprow extract`, which needs no database or secret."""

import json
from pathlib import Path
from typing import get_args

import click

from sliprow.extraction.fields import DocumentKind


@click.command("extract")
@click.option("--kind", type=click.Choice(get_args(DocumentKind)), required=True)
@click.option("--region", metavar="XX", help="Country code to assume if the image names none.")
@click.argument("files", nargs=-1, required=True)
def extract_files(kind: DocumentKind, region: str | None, files: tuple[str, ...]) -> None:
    """Print the fields of each image or PDF as one line of JSON.

    A file that cannot be read gets a line with an error, and the remaining files are still read.
    """
    from sliprow.extraction.images import MAX_FILE_BYTES, ImageError
    from sliprow.extraction.pipeline import ExtractionPipeline

    pipeline = ExtractionPipeline()
    for file in files:
        result: dict[str, object]
        try:
            with Path(file).open("rb") as stream:
                content = stream.read(MAX_FILE_BYTES + 1)
            fields = pipeline.extract_fields([content], kind, region and region.upper())
            result = {"fields": fields.model_dump()}
        except ImageError as error:
            result = {"error": {"code": error.code, "message": str(error)}}
        except OSError as error:
            result = {"error": {"code": "file_unreadable", "message": error.strerror}}
        click.echo(json.dumps({"file": file, **result}))
