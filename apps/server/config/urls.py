from django.urls import path

from identification.views import IdentifyView
from pricing.views import ValuationView

urlpatterns = [
    path("identify", IdentifyView.as_view()),
    path("valuation", ValuationView.as_view()),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
