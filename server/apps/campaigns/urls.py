from django.urls import path

from apps.campaigns import views

BUSINESS_CAMPAIGNS = "businesses/<id:business_id>/campaigns"

urlpatterns = [
    path("campaigns", views.CampaignListView.as_view()),
    path("campaigns/<id:campaign_id>", views.CampaignView.as_view()),
    path(BUSINESS_CAMPAIGNS, views.BusinessCampaignListView.as_view()),
    path(f"{BUSINESS_CAMPAIGNS}/<id:campaign_id>", views.BusinessCampaignView.as_view()),
    path(f"{BUSINESS_CAMPAIGNS}/<id:campaign_id>/end", views.BusinessCampaignEndView.as_view()),
]
