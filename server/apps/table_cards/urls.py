from django.urls import path

from apps.table_cards import views

BUSINESS = "businesses/<id:business_id>"

urlpatterns = [
    path(f"{BUSINESS}/table-codes", views.TableCodeListView.as_view()),
    path(f"{BUSINESS}/table-codes/<id:table_id>", views.TableCodeDetailView.as_view()),
    path(f"{BUSINESS}/table-cards", views.TableCardsView.as_view()),
    path(f"{BUSINESS}/price-list", views.PriceListView.as_view()),
]
