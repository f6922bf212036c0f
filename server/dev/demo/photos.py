"""Flat landscape drawings that stand in for photographs."""

import math
from io import BytesIO
from random import Random
from typing import NamedTuple
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from ransel.photos.service import upload_photo
from ransel.users.models import User

# Pillow draws without antialiasing, so the drawing has twice the size of the uploaded image.
WIDTH, HEIGHT = 2400, 1800


class Palette(NamedTuple):
    sky: str
    far_mountains: str
    near_mountains: str
    far_ground: str
    near_ground: str
    trees: str


WINTER = Palette("#a9cffb", "#8fb2e4", "#6d90d1", "#dfeafc", "#f6f9ff", "#3d6a8f")
SUNSET = Palette("#ffd0bf", "#dba9cb", "#b38bca", "#ece2f7", "#f8f6ff", "#6b5596")
SUMMER = Palette("#c4e8fb", "#9ccbdc", "#6faac4", "#9bd6a4", "#6cc08b", "#2c7a5b")
AUTUMN = Palette("#ffe0b0", "#f0b596", "#d98b7b", "#f2bd6b", "#e39a4c", "#7a5340")
EVENING = Palette("#39437f", "#525ea3", "#7280c4", "#b4c0ec", "#d9e0fa", "#252c58")


def upload_landscape(session: Session, user: User, palette: Palette, random: Random) -> UUID:
    buffer = BytesIO()
    _draw_landscape(palette, random).reduce(2).save(buffer, "PNG", compress_level=1)
    return upload_photo(session, user, str(uuid4()), buffer.getvalue()).id


def _draw_landscape(palette: Palette, random: Random) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), palette.sky)
    draw = ImageDraw.Draw(image)
    draw.circle((WIDTH * random.uniform(0.3, 0.7), HEIGHT * 0.28), 170, fill="#fff3c8")
    _draw_mountains(draw, palette.far_mountains, HEIGHT * 0.44, random)
    _draw_mountains(draw, palette.near_mountains, HEIGHT * 0.52, random)
    _draw_ground(draw, palette.far_ground, HEIGHT * 0.72, random)
    _draw_ground(draw, palette.near_ground, HEIGHT * 0.82, random)
    for x in random.sample(range(150, WIDTH, 190), 5):
        _draw_tree(draw, palette.trees, x, HEIGHT * random.uniform(0.8, 0.92))
    return image


def _draw_mountains(draw: ImageDraw.ImageDraw, color: str, peak_y: float, random: Random) -> None:
    for x in range(random.randrange(-300, 500), WIDTH + 500, 950):
        y = peak_y + random.uniform(-170, 120)
        half_width = (HEIGHT - y) * 1.15
        draw.polygon([(x - half_width, HEIGHT), (x, y), (x + half_width, HEIGHT)], fill=color)


def _draw_ground(draw: ImageDraw.ImageDraw, color: str, top_y: float, random: Random) -> None:
    phase = random.uniform(0, math.tau)
    outline = [(x, top_y + 55 * math.sin(phase + x / 380)) for x in range(0, WIDTH + 1, 10)]
    draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], fill=color)


def _draw_tree(draw: ImageDraw.ImageDraw, color: str, x: float, base_y: float) -> None:
    draw.rectangle((x - 12, base_y - 50, x + 12, base_y), fill=color)
    for tier in range(3):
        y, half_width = base_y - 40 - tier * 75, 100 - tier * 22
        draw.polygon([(x - half_width, y), (x, y - 140), (x + half_width, y)], fill=color)
