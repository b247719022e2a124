"""Access to the TOML files in `data/`."""

import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def load_data_file(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))
