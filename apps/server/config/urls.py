from django.urls import path

from identification.views import IdentifyView
from pricing.views import ValuationView

urlpatterns = [
    path("identify", IdentifyView.as_view()),
    path("valuation", ValuationView.as_view()),
]
