"""Compares a transcript with the text that was meant."""

import unicodedata

import jiwer
from opencc import OpenCC

TO_SIMPLIFIED = OpenCC("t2s")
KANA_VOICING_MARKS = "\u3099\u309a"


def normalise(text: str, language: str) -> str:
    """Drops case, spaces, punctuation, diacritics and Traditional Chinese forms."""
    if language == "zh-Hans":
        text = TO_SIMPLIFIED.convert(text)
    parts = unicodedata.normalize("NFKD", text.casefold())
    kept = (part for part in parts if part.isalnum() or part in KANA_VOICING_MARKS)
    return unicodedata.normalize("NFC", "".join(kept))


def character_error_rate(meant: str, heard: str, language: str) -> float:
    return jiwer.cer(normalise(meant, language), normalise(heard, language))
