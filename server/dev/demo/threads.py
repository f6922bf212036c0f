"""The messages of the demo conversations, oldest first."""

# Days ago, time of day in Oslo, sender and text.
DemoMessage = tuple[int, str, str, str]

CLASS_3A: list[DemoMessage] = [
    (41, "19:02", "Marte Haugen", "Hei alle sammen! Vennegruppene for dette halvåret er klare."),
    (41, "19:03", "Marte Haugen", "Første familie på lista inviterer til det første treffet."),
    (41, "19:20", "Jon Eide", "Supert, takk for at du ordner dette!"),
    (41, "20:11", "Sana Hussain", "Hvor lenge pleier et treff å vare?"),
    (41, "20:15", "Marte Haugen", "Rundt to timer. Enkel mat og ingen gaver."),
    (37, "07:48", "Thomas Lie", "Er det gym i dag eller i morgen?"),
    (37, "07:50", "Silje Moen", "I dag, og de skal være ute."),
    (37, "07:51", "Thomas Lie", "Takk! Da snur vi og henter posen 😅"),
    (34, "16:35", "Li Wang", "Astrid kom hjem med feil regnjakke. Gul, str. 134."),
    (34, "16:58", "Ewa Kowalska", "Den er nok Majas! Vi har en helt lik her, med Astrid på lappen."),
    (34, "17:01", "Li Wang", "Da bytter de i morgen 👍"),
    (30, "20:05", "Bjørn Strand", "Noen som vil være med i gågruppe fra Solbakkstien? Vi går 08.05."),
    (30, "20:12", "Tone Bakke", "Oskar blir gjerne med. Vi kan følge på tirsdager."),
    (30, "20:30", "Rahel Tesfay", "Selam også! Torsdag passer best for oss."),
    (30, "21:02", "Henrik Solheim", "Vi tar fredagene."),
    (30, "21:10", "Bjørn Strand", "Flott, da tar vi mandag og onsdag. Starter neste uke."),
    (27, "18:14", "Mai Nguyen", "Hvilke sider er leseleksa? Ukeplanen ble igjen på skolen."),
    (27, "18:17", "Hilde Rønning", "Side 42–45, og tre spørsmål i skriveboka."),
    (27, "18:18", "Mai Nguyen", "Tusen takk!"),
    (24, "12:40", "Maria Sæther", "Det er meldt om lus på trinnet. Lurt å ta en sjekk i helgen."),
    (24, "12:41", "Maria Sæther", "Gode råd her: https://www.fhi.no"),
    (24, "13:05", "Layla Haddad", "Takk for beskjed."),
    (24, "14:22", "Geir Myhre", "Kammen er funnet fram!"),
    (21, "19:30", "Olena Melnyk", "Hei! Hva betyr «sitteunderlag» på pakkelista?"),
    (21, "19:34", "Ingrid Solheim", "En liten matte til å sitte på ute. Vi har en ekstra som Daryna kan få."),
    (21, "19:36", "Olena Melnyk", "Så snilt, takk ❤️"),
    (18, "08:22", "Espen Rønning", "Veldig glatt i bakken ned mot skolen i dag. Gå forsiktig!"),
    (18, "08:40", "Camilla Eide", "Jeg har meldt fra til kommunen."),
    (18, "11:15", "Camilla Eide", "Nå er det strødd."),
    (15, "17:45", "Randi Ødegård", "Vi har langrennsski på 130 cm til overs. Noen som vil ha?"),
    (15, "17:52", "Imran Hussain", "Ja takk, gjerne! Zara har vokst fra sine."),
    (15, "17:55", "Randi Ødegård", "Da setter jeg dem ved SFO i morgen."),
    (12, "10:10", "Nils Gaup", "Vi drar til akebakken klokka 12 hvis noen vil bli med."),
    (12, "10:18", "Anders Moen", "Ida og Leo er klare!"),
    (12, "10:26", "Lene Lie", "Vi kommer og tar med kakao."),
    (12, "10:47", "Kristian Vik", "Passer ikke i dag, men gjerne neste gang."),
    (12, "15:20", "Nils Gaup", "Takk for en fin dag, alle sammen!"),
    (9, "19:05", "Kari Hansen", "Vet noen når svømmingen begynner?"),
    (9, "19:21", "Marte Haugen", "Om tre uker. Det kommer et skriv i ranselen."),
    (9, "19:24", "Łukasz Kowalski", "Trenger de badehette?"),
    (9, "19:30", "Marte Haugen", "Ja. Svømmebriller er frivillig."),
    (6, "16:12", "Guro Bakke", "Kassa med gjenglemt tøy er helt full. Den tømmes om en uke."),
    (6, "16:40", "Dawit Tesfay", "Der var lua vi har lett etter siden oktober!"),
    (6, "17:03", "Stine Myhre", "Vi fant to matbokser 🙈"),
    (4, "20:15", "Ola Berg", "Har noen en stor termos vi kan låne til skøytedagen?"),
    (4, "20:22", "Eirik Dahl", "Vi har en på tre liter."),
    (4, "20:31", "Åse Strand", "Vi også. Jeg tar med kopper."),
    (4, "20:33", "Ola Berg", "Perfekt, da har vi nok."),
    (2, "14:50", "Lars Sæther", "Frida sier at klassen vant lesekonkurransen. Stemmer det?"),
    (2, "15:02", "Máret Gaup", "Det stemmer! 412 bøker til sammen 🎉"),
    (2, "15:09", "Karim Haddad", "Så flinke de er!"),
    (1, "19:41", "Marte Haugen", "Husk skøyter og hjelm på mandag ⛸️"),
    (1, "19:55", "Ingrid Solheim", "Takk for påminnelsen!"),
    (0, "07:05", "Thomas Lie", "Nora har vokst fra skøytene. Noen som har et par å låne bort?"),
    (0, "07:18", "Anna Nowak", "Vi har et ekstra par i str. 34 om noen trenger."),
    (0, "07:31", "Kari Aas", "Er det noen som har sett en blå vott?"),
]

KINDERGARTEN: list[DemoMessage] = [
    (5, "15:48", "Julie Sandvik", "Ella kom hjem med to venstrestøvler. Hvem har to høyre?"),
    (5, "16:10", "Mari Fjeld", "Det er oss 😄 Tar dem med i morgen."),
    (1, "17:20", "Håkon Aune", "Vi måker fram sandkassa på dugnaden. Kan noen ta med redskap?"),
    (1, "17:42", "Ingrid Solheim", "Vi tar med spade"),
]

FRIEND_GROUP: list[DemoMessage] = [
    (7, "18:30", "Ingrid Solheim", "Takk for sist! Hvem har neste treff?"),
    (7, "18:44", "Kari Aas", "Øyvind koste seg. Vi kan ta det etter vinterferien."),
    (7, "19:02", "Sana Hussain", "Tirsdager passer best for oss."),
    (6, "20:15", "Máret Gaup", "Velkommen til oss neste gang! Vi lager bål og steker pinnebrød."),
]

COMMITTEE: list[DemoMessage] = [
    (3, "20:00", "Ingrid Solheim", "Da er komiteen i gang! Vi har ansvar for kiosken og lekene."),
    (3, "20:12", "Jon Eide", "Jeg kan ta sekkeløp og potetløp."),
    (3, "20:25", "Li Wang", "Jeg setter opp vaktliste for kiosken."),
    (2, "09:14", "Ola Berg", "Jeg bestiller is"),
]

DIRECT_WITH_ANNA: list[DemoMessage] = [
    (3, "15:31", "Ingrid Solheim", "Hei! Jeg står fast i kø. Kan Emma gå hjem med dere fra SFO?"),
    (3, "15:34", "Anna Nowak", "Selvfølgelig. Hun kan spise middag her."),
    (3, "15:35", "Ingrid Solheim", "Tusen takk!"),
]

DIRECT_WITH_MARTE: list[DemoMessage] = [
    (8, "18:05", "Ingrid Solheim", "Takk for at Emma fikk være hos dere i dag."),
    (8, "18:20", "Marte Haugen", "Bare hyggelig! De lekte så fint."),
    (0, "07:12", "Marte Haugen", "Kan Sofie bli med dere hjem på tirsdag?"),
]
