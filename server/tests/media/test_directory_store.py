import pytest

from sliprow.media.store import create_media_store
from tests.media.store_contract import MediaStoreContract


class TestDirectoryStore(MediaStoreContract):
    @pytest.fixture
    def store(self, tmp_path):
        return create_media_store((tmp_path / "media files").as_uri())
