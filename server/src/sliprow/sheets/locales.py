from babel import Locale, UnknownLocaleError

ENGLISH = Locale("en", "US")


def resolve_locale(name: str) -> Locale:
    try:
        return Locale.parse(name)
    except (UnknownLocaleError, ValueError):
        return ENGLISH
