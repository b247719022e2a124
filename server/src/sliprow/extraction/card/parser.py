"""The card pipeline. Each step takes its text out of the segments that the next one sees."""

from collections.abc import Sequence
from statistics import median_low

from sliprow.extraction.card.address import find_addresses
from sliprow.extraction.card.candidates import (
    Candidate,
    add_margin_bonus,
    build_list_field,
    build_text_field,
    rank_candidates,
)
from sliprow.extraction.card.company import find_companies
from sliprow.extraction.card.country import infer_regions
from sliprow.extraction.card.evidence import CardEvidence
from sliprow.extraction.card.internet import (
    find_emails,
    find_websites,
    flag_misread_domains,
    get_domain_name,
    get_host,
    has_own_domain,
    is_profile,
    list_personal_mailboxes,
)
from sliprow.extraction.card.person import find_names
from sliprow.extraction.card.phones import find_phones
from sliprow.extraction.card.segments import Segment, build_phrases, is_label
from sliprow.extraction.card.splitting import split_off_companies, split_phrases
from sliprow.extraction.card.title import find_titles, is_job_title
from sliprow.extraction.card.vocabulary import squash_text
from sliprow.extraction.fields import CardFields, TextField
from sliprow.extraction.text_box import TextBox

MAX_BOX_COUNT = 120
"""Several times what a card holds. The cost of comparing neighbours grows with its square."""
MIN_PERSON_SCORE = 2.5
"""A weaker name is only large text of the right shape, which is more often the company."""
MIN_COMPANY_SCORE = 3.0
DOMAIN_COMPANY_SCORE = 0.8
"""A domain name outranks printed text only if nothing marks that text as a company."""


def parse_card(boxes: Sequence[TextBox], region: str | None = None) -> CardFields:
    """Return the fields of one card. `region` applies where the card names no country."""
    all_segments = split_phrases(build_phrases(boxes[:MAX_BOX_COUNT]))
    if not all_segments:
        return CardFields()
    emails, segments = find_emails(all_segments)
    websites, segments = find_websites(segments)
    internet_addresses = [*rank_candidates(websites), *emails]
    regions = infer_regions([s.text for s in segments], [a.value for a in internet_addresses])
    numbers = find_phones(segments, [region] if region and not regions else regions)
    segments = [segment for segment in numbers.remainder if not is_label(segment.text)]
    addresses = find_addresses(segments)
    segments = _remove_segments(segments, *addresses)

    own_domains = [address for address in internet_addresses if has_own_domain(address.value)]
    details = [*internet_addresses, *numbers.phones, *addresses]
    body_text = [segment for detail in details for segment in detail.segments] or all_segments
    evidence = CardEvidence(
        mailboxes=list_personal_mailboxes(emails),
        domain_names=[squash_text(get_domain_name(address.value)) for address in own_domains],
        body_text_height=median_low(segment.text_height for segment in body_text),
        address=addresses[0].area if addresses else None,
    )
    segments = split_off_companies(segments, evidence)
    full_name, title, company = _choose_identity(segments, evidence, own_domains)
    return CardFields(
        full_name=full_name,
        company=company,
        title=title,
        phones=build_list_field(numbers.phones, left_out=numbers.faxes),
        emails=build_list_field(flag_misread_domains(emails, websites)),
        address=build_text_field(_get_first(addresses), addresses),
        website=_choose_website(flag_misread_domains(websites, emails), own_domains),
    )


def _get_first(candidates: Sequence[Candidate]) -> Candidate | None:
    return candidates[0] if candidates else None


def _remove_segments(segments: Sequence[Segment], *taken: Candidate | None) -> list[Segment]:
    used = {segment for candidate in taken if candidate for segment in candidate.segments}
    return [segment for segment in segments if segment not in used]


def _choose_identity(
    segments: Sequence[Segment], evidence: CardEvidence, own_domains: Sequence[Candidate]
) -> tuple[TextField, TextField, TextField]:
    """Return the name, the title and the company, which compete for the same segments."""
    names = find_names(segments, evidence)
    name = _get_first(names)
    if name and name.score < MIN_PERSON_SCORE:
        likeliest_company = _get_first(find_companies(segments, evidence))
        name = _get_first([other for other in names if not other.overlaps(likeliest_company)])
    segments = _remove_segments(segments, name)

    # Text under the name that no list knows is a title, unless it is clearly the company.
    clear_company = _get_first(
        rank_candidates(find_companies(segments, evidence), MIN_COMPANY_SCORE)
    )
    titles = [
        title
        for title in find_titles(segments, name)
        if is_job_title(title.value) or not title.overlaps(clear_company)
    ]
    title = _get_first(titles)

    printed_companies = find_companies(_remove_segments(segments, title), evidence)
    domain_companies = (
        Candidate(get_domain_name(address.value).title(), DOMAIN_COMPANY_SCORE, address.segments)
        for address in own_domains
        if not name or squash_text(get_domain_name(address.value)) != squash_text(name.value)
    )
    companies = rank_candidates([*printed_companies, *domain_companies])
    company = _get_first(companies)
    if name and name.score >= MIN_PERSON_SCORE:
        # Only on a page that is clearly a card is the lack of a rival evidence.
        title, company = add_margin_bonus(titles), add_margin_bonus(companies)
    return (
        build_text_field(name, names),
        build_text_field(title, titles),
        build_text_field(company, companies),
    )


def _choose_website(websites: Sequence[Candidate], own_domains: Sequence[Candidate]) -> TextField:
    """An email's domain and a social media profile are only offered as alternatives."""
    ranked = rank_candidates(websites)
    email_hosts = [
        Candidate(get_host(address.value), 0, address.segments)
        for address in own_domains
        if "@" in address.value
    ]
    own_websites = [website for website in ranked if not is_profile(website.value)]
    return build_text_field(
        _get_first(own_websites), ranked if own_websites else email_hosts + ranked
    )
