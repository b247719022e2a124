import csv
import io
from datetime import timedelta
from zipfile import ZipFile

import pytest
from sqlalchemy import func, update

from sliprow.exports.models import Export
from sliprow.exports.service import MAX_LIVE_EXPORT_COUNT
from sliprow.jobs.cleanup import delete_expired_data
from tests.support.events import subscribe
from tests.support.images import upload_image
from tests.support.jobs import run_due_jobs, run_retries
from tests.support.records import create_receipt, create_transaction
from tests.support.spreadsheets import link_sheet

SEPTEMBER = {"from": "2026-09-01", "to": "2026-09-30", "businessOnly": False}


def request_export(sheet, **overrides):
    return sheet.client.post(
        "/exports", json=SEPTEMBER | overrides, headers=sheet.user.headers
    ).json()


def get_export(sheet, export):
    return sheet.client.get(f"/exports/{export['id']}", headers=sheet.user.headers).json()


def build_export(sheet, **overrides):
    export = request_export(sheet, **overrides)
    run_due_jobs(sheet.client.app.state.context)
    return get_export(sheet, export)


def download_archive(sheet, **overrides):
    response = sheet.client.get(build_export(sheet, **overrides)["downloadUrl"])
    return ZipFile(io.BytesIO(response.raise_for_status().content))


def download_rows(sheet, delimiter=",", **overrides):
    text = download_archive(sheet, **overrides).read("receipts.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))


def append_with_images(sheet, record_id, image_count=1, **overrides):
    keys = [upload_image(sheet.client, sheet.user)["key"] for _ in range(image_count)]
    record = {"id": record_id, "values": create_receipt(**overrides), "mediaKeys": keys}
    sheet.post_records("append", [record]).raise_for_status()
    return keys


def update_export(context, export, **values):
    with context.session_factory.begin() as session:
        session.execute(update(Export).filter_by(id=export["id"]).values(**values))


def test_the_csv_has_a_receipt_with_its_bookkeeping_and_image(sheet):
    append_with_images(sheet, "a")
    sheet.append({"t": create_transaction(sourceIds=["a"], note="Client")}, "Transactions")

    [row] = download_rows(sheet)

    assert list(row.values()) == [
        *("2026-09-04", "Corner Café", "12.30", "USD", "1.00", "card", "expense", "Eating out"),
        *("No", "Client", "2 × Latte = 11.30", "2026-09-04 Corner Café 12.30 USD.jpg"),
    ]


def test_the_period_includes_both_ends_and_is_sorted(sheet):
    dates = ["2026-10-01", "2026-09-30", "2026-09-01", "2026-08-31"]
    sheet.append({date: create_receipt(date=date) for date in dates})

    assert [row["Date"] for row in download_rows(sheet)] == ["2026-09-01", "2026-09-30"]


def test_business_only_follows_the_transactions_tab(sheet):
    sheet.append({key: create_receipt(merchant=key) for key in ("work", "home", "unknown")})
    transactions = {
        "t1": create_transaction(sourceIds=["message", "work"], business=True),
        "t2": create_transaction(sourceIds=["home"]),
    }
    sheet.append(transactions, "Transactions")

    assert [row["Merchant"] for row in download_rows(sheet, businessOnly=True)] == ["work"]


def test_a_total_corrected_in_the_spreadsheet_is_exported(sheet):
    sheet.append_totals(a=1)
    sheet.set_cell(1, 3, "7,50")

    assert download_rows(sheet)[0]["Total"] == "7.50"


@pytest.mark.parametrize("merchant", ["=1+1", "+1 Deli", "-2", "@SUM(A1)"])
def test_text_that_excel_would_run_is_escaped(sheet, merchant):
    sheet.append({"a": create_receipt(merchant=merchant)})

    assert download_rows(sheet)[0]["Merchant"] == f"'{merchant}"


def test_text_does_not_run_in_an_excel_that_splits_at_the_other_separator(sheet):
    sheet.append({"a": create_receipt(merchant="Café;=SUM(A1:A9)")})

    assert download_rows(sheet)[0]["Merchant"] == "Café;'=SUM(A1:A9)"


def test_the_csv_starts_with_a_byte_order_mark(sheet):
    assert download_archive(sheet).read("receipts.csv").startswith(b"\xef\xbb\xbfDate,")


def test_a_decimal_comma_locale_gets_the_csv_that_its_excel_expects(
    google, client, user, fake_google_url
):
    sheet = link_sheet(client, user, fake_google_url, google.add_spreadsheet(locale="de_DE"))
    sheet.append_totals(a="12.30")

    assert download_rows(sheet, delimiter=";")[0]["Total"] == "12,30"


def test_image_names_are_unique_and_stay_inside_the_directory(sheet):
    append_with_images(sheet, "a", image_count=2, merchant="../A/B")
    append_with_images(sheet, "b", merchant="a:b")

    assert download_archive(sheet).namelist() == [
        "images/2026-09-04 A B 12.30 USD.jpg",
        "images/2026-09-04 A B 12.30 USD (2).jpg",
        "images/2026-09-04 a b 12.30 USD (3).jpg",
        "receipts.csv",
    ]


def test_a_deleted_image_is_counted_as_missing(sheet, client, user):
    [key] = append_with_images(sheet, "a")
    client.delete(f"/media/{key}", headers=user.headers)

    export = build_export(sheet)

    assert (export["receiptCount"], export["missingImageCount"]) == (1, 1)


def test_an_unreadable_row_is_reported(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.set_cell(2, 3, "ask Tom")

    assert build_export(sheet)["unreadableRows"] == [3]


def test_progress_events_rise_until_the_export_is_ready(sheet, client, user):
    sheet.append_totals(a=1, b=2, c=3)

    with subscribe(client, user) as socket:
        build_export(sheet)
        events = [socket.receive_json()]
        while events[-1].get("status") != "ready":
            events.append(socket.receive_json())

    progress = [event["progress"] for event in events if event["type"] == "export_progress"]
    assert progress == sorted(progress)
    assert len(set(progress)) == 4


def test_a_period_that_ends_before_it_starts_is_refused(sheet):
    assert request_export(sheet, to="2026-08-31")["code"] == "invalid_request"


def test_lost_access_fails_the_export_with_its_code(sheet):
    sheet.delete_file()

    export = build_export(sheet)

    assert (export["status"], export["errorCode"]) == ("failed", "spreadsheet_not_found")


def test_an_outage_is_retried(sheet, context):
    sheet.google.add_fault("outage")
    export = build_export(sheet)

    run_retries(context)

    assert get_export(sheet, export)["status"] == "ready"


def test_a_long_outage_fails_the_export(sheet, context):
    sheet.google.add_fault("outage", count=2)
    export = build_export(sheet)
    update_export(context, export, created_at=func.now() - timedelta(hours=1))

    run_retries(context)

    assert get_export(sheet, export)["errorCode"] == "google_unavailable"


def test_another_account_cannot_see_the_export(sheet, client, other_user):
    export = build_export(sheet)

    response = client.get(f"/exports/{export['id']}", headers=other_user.headers)

    assert response.json()["code"] == "export_not_found"


def test_an_expired_export_no_longer_downloads(sheet, client, context):
    export = build_export(sheet)

    update_export(context, export, expires_at=func.now())

    assert client.get(export["downloadUrl"]).status_code == 404


def test_the_cleanup_deletes_an_expired_archive(sheet, context):
    export = build_export(sheet)
    update_export(context, export, expires_at=func.now())

    delete_expired_data(context)

    with pytest.raises(FileNotFoundError):
        context.media_store.read(f"exports/{export['id']}.zip")


def test_account_deletion_deletes_the_archive(sheet, client, user, context):
    export = build_export(sheet)

    client.delete("/account", headers=user.headers)
    run_due_jobs(context)

    with pytest.raises(FileNotFoundError):
        context.media_store.read(f"exports/{export['id']}.zip")


def test_an_export_past_the_limit_ends_the_oldest(sheet):
    oldest, second, *_ = (request_export(sheet) for _ in range(MAX_LIVE_EXPORT_COUNT + 1))

    assert get_export(sheet, oldest)["code"] == "export_not_found"
    assert get_export(sheet, second)["status"] == "queued"
