"""Drives a spreadsheet from both sides: through the API, and as its user in fake Google."""

from dataclasses import dataclass

import httpx

from tests.support.records import create_receipt
from tests.support.users import User, browser


@dataclass(frozen=True)
class GoogleLogin:
    """A login's /control endpoints."""

    base_url: str
    email: str

    def call_control(self, method, path, body=None):
        response = browser.request(method, f"{self.base_url}/control{path}", json=body)
        return response.raise_for_status().json() if response.status_code != 204 else None

    def add_spreadsheet(self, tabs=None, **properties):
        """Return the id of a spreadsheet made outside the app. `tabs` maps titles to rows."""
        edits = [
            {"kind": "add_tab", "tab": tab, "rows": rows} for tab, rows in (tabs or {}).items()
        ]
        body = {"tabs": edits, **properties}
        return self.call_control("POST", f"/logins/{self.email}/spreadsheets", body)["id"]

    def add_fault(self, kind, operation=None, **options):
        body = {"kind": kind, "operation": operation, **options}
        self.call_control("POST", f"/logins/{self.email}/faults", body)

    def clear_faults(self):
        self.call_control("DELETE", f"/logins/{self.email}/faults")

    def count_calls(self, *operations):
        counts = self.call_control("GET", f"/logins/{self.email}/calls")
        return sum(counts.get(operation, 0) for operation in operations or counts)


@dataclass(frozen=True)
class Sheet:
    client: httpx.Client
    user: User
    google: GoogleLogin
    id: str

    def post(self, action, **body):
        return self.client.post(f"/sheets/{action}", json=body, headers=self.user.headers)

    def post_records(self, action, records, target="Receipts"):
        return self.post(action, spreadsheetId=self.id, target=target, records=records)

    def append(self, values_by_id, target="Receipts"):
        return self.post_records("append", build_records(values_by_id), target)

    def update(self, values_by_id, target="Receipts"):
        return self.post_records("update", build_records(values_by_id), target)

    def clear(self, ids, target="Receipts"):
        return self.post("clear", spreadsheetId=self.id, target=target, ids=ids)

    def append_totals(self, **totals_by_id):
        receipts = {key: create_receipt(total=str(total)) for key, total in totals_by_id.items()}
        return self.append(receipts).raise_for_status()

    def read(self, target="Receipts", cursor=None):
        return self.post("read", target=target, cursor=cursor).raise_for_status().json()

    def get_tabs(self):
        return self.google.call_control("GET", f"/spreadsheets/{self.id}")["tabs"]

    def get_rows(self, tab="Receipts"):
        return self.get_tabs()[tab]["rows"]

    def get_records(self, tab="Receipts"):
        return self.get_tabs()[tab]["records"]

    def get_totals(self, tab="Receipts"):
        """Return (id, total) for each row, sorted."""
        return sorted((row["CaptureId"], row["Total"]) for row in self.get_records(tab))

    def edit(self, kind, tab="Receipts", **arguments):
        body = {"kind": kind, "tab": tab, **arguments}
        self.google.call_control("POST", f"/spreadsheets/{self.id}/edits", body)

    def set_cell(self, row_index, column_index, value, tab="Receipts"):
        self.edit("set_cell", tab, row_index=row_index, column_index=column_index, value=value)

    def edit_before_next_batch(self, kind, tab="Receipts", **arguments):
        self.google.add_fault("user_edit", "write", edit={"kind": kind, "tab": tab, **arguments})

    def change_file(self, **changes):
        self.google.call_control("PATCH", f"/spreadsheets/{self.id}", changes)

    def delete_file(self):
        self.google.call_control("DELETE", f"/spreadsheets/{self.id}")


def build_records(values_by_id):
    return [{"id": record_id, "values": values} for record_id, values in values_by_id.items()]


def create_sheet(client, user, fake_google_url, time_zone="UTC"):
    response = client.post("/sheets/create", json={"timeZone": time_zone}, headers=user.headers)
    spreadsheet_id = response.raise_for_status().json()["spreadsheetId"]
    return Sheet(client, user, GoogleLogin(fake_google_url, user.email), spreadsheet_id)


def link_sheet(client, user, fake_google_url, spreadsheet_id):
    sheet = Sheet(client, user, GoogleLogin(fake_google_url, user.email), spreadsheet_id)
    sheet.post("check", link=spreadsheet_id).raise_for_status()
    return sheet


def get_error_codes(response):
    results = response.raise_for_status().json()["results"]
    return {result["id"]: result["error"] and result["error"]["code"] for result in results}
