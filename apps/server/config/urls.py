from django.urls import path
from django.views.decorators.cache import never_cache

from identification.views import IdentifyView
from pricing.views import ValuationView

# iOS writes cacheable requests and responses to disk, where they would outlive the scan.
urlpatterns = [
    path("identify", never_cache(IdentifyView.as_view())),
    path("valuation", never_cache(ValuationView.as_view())),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
