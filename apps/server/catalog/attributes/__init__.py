"""The one parser for label text, typed queries, lot titles and price-list names."""

from catalog.attributes.parser import Attributes, parse_attributes

__all__ = ["Attributes", "parse_attributes"]
