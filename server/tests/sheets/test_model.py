"""Seeded model-based test: a phone's writes, Google's faults, server crashes and the user's edits.

Set MODEL_OPERATION_COUNT for a long run.
"""

import os
import random
from itertools import count

import pytest
from structlog.testing import capture_logs

from sliprow.sheets import writer
from sliprow.sheets.client import GoogleClient
from tests.support.records import create_receipt

OPERATION_COUNT = int(os.environ.get("MODEL_OPERATION_COUNT", "60"))
MAX_RECORD_COUNT = 40
MAX_COLUMN_COUNT = 14
MAX_ATTEMPT_COUNT = 20
CHECK_INTERVAL = 5


class Simulation:
    """`expected` is the phone's copy. Like the outbox, it repeats a request until it succeeds."""

    def __init__(self, sheet, seed):
        self.sheet = sheet
        self.random = random.Random(seed)
        self.serial_numbers = count(1)
        self.expected = {}
        self.tab = "Receipts"
        self.is_crash_due = False

    def run_operation(self):
        operations = {self.save: 8, self.edit: 6, self.delete: 3, self.edit_as_user: 4}
        if len(self.expected) > MAX_RECORD_COUNT:
            del operations[self.save]
        if not self.expected:
            operations = {self.save: 1}
        self.random.choices(list(operations), list(operations.values()))[0]()

    def create_values(self):
        number = next(self.serial_numbers)
        return {"merchant": f"Shop {number}", "total": f"{self.random.randrange(10**6)}.25"}

    def choose_ids(self):
        return self.random.sample(list(self.expected), min(len(self.expected), self.choose_count()))

    def choose_count(self):
        return self.random.choice([1, 1, 1, 2, 4])

    def save(self):
        new_ids = [f"id-{next(self.serial_numbers)}" for _ in range(self.choose_count())]
        self.expected |= {key: create_receipt(**self.create_values()) for key in new_ids}
        self.send_with_faults(lambda: self.append(new_ids))

    def edit(self):
        changes = {key: self.create_values() for key in self.choose_ids()}
        for key, values in changes.items():
            self.expected[key] |= values
        self.send_with_faults(lambda: self.sheet.update(changes))

    def delete(self):
        ids = self.choose_ids()
        for key in ids:
            del self.expected[key]
        self.send_with_faults(lambda: self.sheet.clear(ids))

    def append(self, ids):
        return self.sheet.append({key: self.expected[key] for key in ids})

    def send_with_faults(self, post):
        is_interrupted = self.script_fault()
        if self.random.random() < 0.25:
            # Moved columns cannot be repaired once the request that saw the old ones has ended.
            can_move_columns = not is_interrupted and self.random.random() < 0.3
            edit = self.choose_column_edit() if can_move_columns else self.choose_row_edit()
            self.sheet.google.add_fault("user_edit", "write", edit={"tab": self.tab, **edit})
        if self.random.random() < 0.1:
            post()  # The response is lost on its way to the phone.
        result = self.send_until_accepted(post)
        self.sheet.google.clear_faults()
        missing_ids = [item["id"] for item in result["results"] if item["error"]]
        if ids := [key for key in result["displacedIds"] + missing_ids if key in self.expected]:
            self.send_until_accepted(lambda: self.append(ids))

    def send_until_accepted(self, post):
        for _ in range(MAX_ATTEMPT_COUNT):
            if (response := post()).is_success:
                return response.json()
        pytest.fail(f"The request still fails: {response.text}")

    def script_fault(self):
        """Return whether the fault can end the request between its batch and its verification."""
        google = self.sheet.google
        match self.random.choice(
            ["refusal", "drop", "delay", "delay_in_outage", "crash", *[None] * 7]
        ):
            case "refusal":
                kind = self.random.choice(["quota", "internal_error", "bad_gateway", "outage"])
                google.add_fault(
                    kind, skip_count=self.random.randrange(5), count=self.choose_count()
                )
                return True
            case "drop":
                google.add_fault("apply_then_drop", "write")
            case "delay":
                google.add_fault(
                    "delayed_apply", "write", delay_call_count=self.random.randrange(8)
                )
            case "delay_in_outage":
                google.add_fault(
                    "delayed_apply", "write", delay_call_count=self.random.randrange(4)
                )
                google.add_fault("outage", "write", skip_count=1, count=self.choose_count())
                return True
            case "crash":
                self.is_crash_due = True
                return True
        return False

    def get_table(self):
        tab = self.sheet.get_tabs()[self.tab]
        return tab["frozenRowCount"], tab["rows"][tab["frozenRowCount"] - 1], tab["rows"]

    def choose_row_edit(self):
        first_index, headers, rows = self.get_table()
        if self.random.random() < 0.7:
            return {
                "kind": "sort",
                "column_index": headers.index(self.random.choice(["Total", "Merchant"])),
                "descending": self.random.random() < 0.5,
            }
        return {"kind": "insert_rows", "row_index": self.random.randint(first_index, len(rows))}

    def choose_column_edit(self):
        _, headers, _ = self.get_table()
        index = self.random.randrange(len(headers))
        if len(headers) < MAX_COLUMN_COUNT and self.random.random() < 0.3:
            header = f"Notes {len(headers)}"
            return {"kind": "insert_column", "column_index": index, "header": header}
        destination_index = self.random.randrange(len(headers))
        return {
            "kind": "move_column",
            "column_index": index,
            "destination_index": destination_index,
        }

    def edit_as_user(self):
        first_index, headers, rows = self.get_table()
        key = self.random.choice(list(self.expected))
        row_index = next(index for index, row in enumerate(rows) if key in row)
        match self.random.choice(["rows", "columns", "cell", "note", "delete", "rename", "title"]):
            case "rows":
                self.sheet.edit(tab=self.tab, **self.choose_row_edit())
            case "columns":
                self.sheet.edit(tab=self.tab, **self.choose_column_edit())
            case "cell":
                merchant = self.expected[key]["merchant"] = f"Retyped {next(self.serial_numbers)}"
                self.sheet.set_cell(row_index, headers.index("Merchant"), merchant, self.tab)
            case "note":
                for index in [index for index, text in enumerate(headers) if "Notes" in text][:1]:
                    self.sheet.set_cell(row_index, index, "A note", self.tab)
            case "delete":
                self.sheet.edit("delete_row", self.tab, row_index=row_index)
                del self.expected[key]
            case "rename":
                title = f"Tab {next(self.serial_numbers)}"
                self.sheet.edit("rename_tab", self.tab, title=title)
                self.tab = title
            case "title" if first_index < 4:
                self.sheet.edit("insert_rows", self.tab, row_index=0, rows=[["My receipts"]])

    def assert_sheet_matches(self):
        records = self.sheet.get_records(self.tab)
        ids = [record["CaptureId"] for record in records if record.get("CaptureId")]
        assert sorted(ids) == sorted(self.expected)
        assert {
            item["id"]: item["values"] for item in self.sheet.read()["records"]
        } == self.expected


@pytest.mark.parametrize(("seed", "full_snapshot_row_count"), [(1, 1000), (2, 0)])
def test_no_record_is_lost_duplicated_or_in_another_row(
    sheet, monkeypatch, seed, full_snapshot_row_count
):
    simulation = Simulation(sheet, seed)
    send_batch = GoogleClient.send_batch

    def send_batch_then_crash(*arguments):
        result = send_batch(*arguments)
        if simulation.is_crash_due:
            simulation.is_crash_due = False
            raise RuntimeError("The process ended before it recorded the outcome.")
        return result

    monkeypatch.setattr(GoogleClient, "send_batch", send_batch_then_crash)
    monkeypatch.setattr(writer, "MAX_FULL_SNAPSHOT_ROW_COUNT", full_snapshot_row_count)

    # Rendering the traceback of each crash would take most of the time.
    with capture_logs():
        for number in range(1, OPERATION_COUNT + 1):
            simulation.run_operation()
            if number % CHECK_INTERVAL == 0:
                simulation.assert_sheet_matches()
