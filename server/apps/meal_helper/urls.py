from django.urls import path

from apps.meal_helper import views

urlpatterns = [path("venues/<id:venue_id>/meal-suggestions", views.MealSuggestionsView.as_view())]
