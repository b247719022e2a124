"""The addresses of the Google services that the server calls."""

from dataclasses import dataclass


@dataclass(frozen=True)
class GoogleEndpoints:
    authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    revocation_url: str = "https://oauth2.googleapis.com/revoke"
    certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
    sheets_url: str = "https://sheets.googleapis.com/"
    drive_url: str = "https://www.googleapis.com/drive/v3/"
    # A spreadsheet opens in a browser at f"{spreadsheets_url}/d/{spreadsheet_id}/edit".
    spreadsheets_url: str = "https://docs.google.com/spreadsheets"
