"""Reads the coach's lines from lines.toml."""

import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

HERE = Path(__file__).resolve().parent
CLIPS = HERE.parents[1] / "assets" / "voice"


@dataclass(frozen=True)
class Line:
    language: str
    name: str
    voice: str
    speed: float
    text: str
    phonemes: str

    @property
    def clip(self) -> Path:
        return CLIPS / self.language / f"{self.name}.mp3"


def read_lines(languages: Sequence[str] = ()) -> list[Line]:
    """The lines of the given languages, or of all when none is given."""
    table = tomllib.loads((HERE / "lines.toml").read_text(encoding="utf-8"))
    if unknown := [language for language in languages if language not in table]:
        raise SystemExit(f"No lines for {unknown[0]}. Choose from {', '.join(table)}.")
    return [
        Line(language, name, entry["voice"], entry["speed"], **words)
        for language, entry in table.items()
        if not languages or language in languages
        for name, words in entry["lines"].items()
    ]
