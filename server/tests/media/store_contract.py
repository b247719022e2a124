"""What every MediaStore must do. A subclass provides the `store` fixture."""

from io import BytesIO

import pytest

from sliprow.media.store import CHUNK_SIZE_BYTES


class MediaStoreContract:
    def test_written_object_is_read_back(self, store):
        store.write("image", BytesIO(b"content"))

        assert store.read("image") == b"content"

    def test_large_object_is_read_in_chunks(self, store):
        store.write("exports/archive", BytesIO(bytes(CHUNK_SIZE_BYTES + 1)))

        chunk_sizes = [len(chunk) for chunk in store.read_chunks("exports/archive")]

        assert chunk_sizes == [CHUNK_SIZE_BYTES, 1]

    def test_missing_object_raises_before_the_first_chunk(self, store):
        with pytest.raises(FileNotFoundError):
            store.read_chunks("missing")

    def test_deletion_can_be_repeated(self, store):
        store.write("image", BytesIO(b"content"))

        store.delete("image")
        store.delete("image")

        with pytest.raises(FileNotFoundError):
            store.read("image")
