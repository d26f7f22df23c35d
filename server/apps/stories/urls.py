from django.urls import path

from apps.stories import views

BUSINESS_STORIES = "businesses/<id:business_id>/stories"

urlpatterns = [
    path("stories/<id:story_id>/reports", views.StoryReportView.as_view()),
    path(BUSINESS_STORIES, views.BusinessStoryListView.as_view()),
    path(f"{BUSINESS_STORIES}/<id:story_id>", views.BusinessStoryView.as_view()),
    path(f"{BUSINESS_STORIES}/<id:story_id>/end", views.BusinessStoryEndView.as_view()),
    path("admin/reported-stories", views.ReportedStoryListView.as_view()),
    path("admin/stories/<id:story_id>/decision", views.StoryDecisionView.as_view()),
]
