import pytest

from sliprow.extraction.pipeline import ExtractionPipeline


@pytest.fixture(scope="session")
def pipeline():
    return ExtractionPipeline()
