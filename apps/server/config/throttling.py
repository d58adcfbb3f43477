import logging
from typing import TYPE_CHECKING

from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through the DEFAULT_THROTTLE_CLASSES setting.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class ClientRateThrottle(ScopedRateThrottle):
    """Limits each client address to the rate of the view's `throttle_scope`."""

    duration: int

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Rate limit not applied: Redis raised %s", type(error).__name__)
            return True

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        # DRF's unsalted hash of an IPv4 address can be reversed by enumeration.
        digest = salted_hmac(__name__, self.get_ident(request), algorithm="sha256").hexdigest()
        return f"throttle_{self.scope}_{digest}"

    def wait(self) -> float | None:
        # DRF returns None, and omits Retry-After, when the history is longer than the limit.
        return super().wait() or self.duration
