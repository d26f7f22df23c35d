from django.urls import path

from apps.member_favourites import views

urlpatterns = [
    path("me/favourites", views.FavouriteListView.as_view()),
    path("me/favourite-keys", views.FavouriteKeysView.as_view()),
    path("me/favourites/<str:target_type>/<id:target_id>", views.FavouriteView.as_view()),
]
