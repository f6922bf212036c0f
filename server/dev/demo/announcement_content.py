from collections.abc import Sequence
from typing import NamedTuple

from dev.demo.photos import AUTUMN, EVENING, SUMMER, SUNSET, WINTER, Palette
from ransel.announcements.schemas import CollectionInput, PollInput
from ransel.comments.models import ReactionEmoji


class DemoComment(NamedTuple):
    author_name: str
    text: str
    photo: Palette | None = None


class DemoAnnouncement(NamedTuple):
    author_name: str
    # None for the whole school.
    class_label: str | None
    age_in_hours: int
    text: str
    photos: Sequence[Palette] = ()
    poll: PollInput | None = None
    # The option indexes of each voter.
    votes: Sequence[set[int]] = ()
    reactions: Sequence[ReactionEmoji] = ()
    comments: Sequence[DemoComment] = ()
    collection: CollectionInput | None = None
    payer_names: Sequence[str] = ()
    is_pinned: bool = False


ANNOUNCEMENTS = [
    DemoAnnouncement(
        "Nils Gaup",
        "3A",
        age_in_hours=310,
        text="Her er bildene fra klasseturene så langt. Utsikten fra toppen var verdt hvert eneste skritt!",
        photos=[AUTUMN, SUMMER, SUNSET, WINTER, EVENING],
        reactions=[ReactionEmoji.HEART] * 14 + [ReactionEmoji.PARTY] * 3,
        comments=[
            DemoComment("Anna Nowak", "Kacper snakker fortsatt om bålet."),
            DemoComment("Li Wang", "Her er ett til, fra veien ned.", AUTUMN),
        ],
    ),
    DemoAnnouncement(
        "Marte Haugen",
        "3A",
        age_in_hours=170,
        text="Bursdagsregler i 3A: Vi inviterer hele klassen, alle jentene eller alle guttene. Gave for maks 50 kr.",
        reactions=[ReactionEmoji.THUMBS_UP] * 16,
        is_pinned=True,
    ),
    DemoAnnouncement(
        "Ingrid Solheim",
        "3A",
        age_in_hours=146,
        text="Vi prøver å få til en gågruppe fra Solbakkstien kl. 08.00. Hvilke dager kan dere følge?",
        poll=PollInput(options=["Mandag", "Tirsdag", "Onsdag", "Torsdag", "Fredag"], multi=True),
        votes=[{0, 2}, {4}, {0, 3}, {1}, {2, 3}, {0}, {2, 4}, {0, 1, 2}],
        reactions=[ReactionEmoji.THUMBS_UP] * 7,
        comments=[DemoComment("Silje Moen", "Kjempefint tiltak! Vi har to refleksvester til overs.")],
    ),
    DemoAnnouncement(
        "Kari Aas",
        "3A",
        age_in_hours=98,
        text="Øyvind kom hjem med en blå ullgenser i str. 134 som ikke er hans. Er det noen som savner den?",
        reactions=[ReactionEmoji.LAUGHING] * 2,
        comments=[
            DemoComment("Jon Eide", "Den er nok Mias. Tusen takk!"),
            DemoComment("Kari Aas", "Da legger jeg den i sekken i morgen."),
        ],
    ),
    DemoAnnouncement(
        "Julie Sandvik",
        "Blåbær",
        age_in_hours=75,
        text="Turtips for små bein: gapahuken ved tjernet er åpen igjen. Kartet ligger på https://ut.no",
        photos=[SUMMER],
        reactions=[ReactionEmoji.THANKS] * 4,
    ),
    DemoAnnouncement(
        "Ola Berg",
        None,
        age_in_hours=51,
        text="Fra mandag er det hjertesone rundt skolen. Slipp av barna ved idrettshallen hvis dere må kjøre, "
        "så blir det tryggere for alle som går og sykler.\n\nLes mer på https://www.tryggtrafikk.no",
        reactions=[ReactionEmoji.THUMBS_UP] * 21 + [ReactionEmoji.HEART] * 8,
        comments=[DemoComment("Line Foss", "Endelig! Takk til FAU for innsatsen.")],
    ),
    DemoAnnouncement(
        "Ingrid Solheim",
        "3A",
        age_in_hours=29,
        text="Læreren vår går ut i permisjon i februar. Vi samler inn til blomster og en bok fra klassen.",
        collection=CollectionInput(suggested_amount=50, vipps_number="123456"),
        payer_names=["Marte Haugen", "Nils Gaup", "Anna Nowak", "Li Wang", "Sana Hussain"],
        reactions=[ReactionEmoji.HEART] * 5,
    ),
    DemoAnnouncement(
        "Thomas Lie",
        "Blåbær",
        age_in_hours=24,
        text="Takk for en fin tur, alle sammen!",
        photos=[WINTER, SUNSET],
        reactions=[ReactionEmoji.HEART] * 9,
        comments=[DemoComment("Ingrid Solheim", "Jonas sovnet før vi var ute av parkeringsplassen 😴")],
    ),
    DemoAnnouncement(
        "Marte Haugen",
        "3A",
        age_in_hours=2,
        text="Hvor skal vi ha sommeravslutningen? Vi må reservere plass allerede nå.",
        poll=PollInput(options=["Grilling ved vannet", "Skolegården", "Bowling"]),
        votes=[{0}] * 12 + [{1}] * 5 + [{2}] * 3,
        reactions=[ReactionEmoji.HEART] * 6 + [ReactionEmoji.THUMBS_UP] * 4,
        comments=[
            DemoComment("Sana Hussain", "Vi kan ta med en ekstra grill til halal og vegetar."),
            DemoComment("Bjørn Strand", "Har vi en plan B hvis det regner?"),
            DemoComment("Marte Haugen", "Ja, da får vi låne gymsalen."),
        ],
    ),
]
