from typing import Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import MultiPartParser


class UploadParser(MultiPartParser):
    def parse(self, *arguments: Any, **options: Any) -> Any:
        try:
            return super().parse(*arguments, **options)
        except TypeError as error:
            # The standard library raises it for a header that mixes `name*0=` and `name*=`.
            raise ParseError("A part's header has a malformed parameter.") from error
