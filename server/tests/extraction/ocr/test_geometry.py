import numpy as np

from sliprow.extraction.ocr.geometry import start_at_top_edge


def test_leaves_a_flat_line_as_it_is():
    corners = np.array([[(0, 10), (200, 0), (201, 20), (1, 30)]], np.float32)

    assert start_at_top_edge(corners).tolist() == corners.tolist()


def test_starts_a_steep_line_at_its_short_upper_edge():
    corners = np.array([[(0, 200), (50, 0), (70, 5), (20, 205)]], np.float32)

    assert start_at_top_edge(corners).tolist() == [[[50, 0], [70, 5], [20, 205], [0, 200]]]
