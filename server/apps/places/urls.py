from django.urls import path

from apps.places import views

urlpatterns = [
    path("addresses", views.AddressSearchView.as_view()),
    path("places/<id:place_id>", views.PlaceView.as_view()),
    path("admin/places", views.AdminPlaceListView.as_view()),
    path("admin/places/<id:place_id>", views.AdminPlaceView.as_view()),
]
