from django.urls import path

from apps.contests.views import editor, member, sponsor

urlpatterns = [
    path("contest", member.ContestView.as_view()),
    path("contest/entries", member.ContestEntryView.as_view()),
    path("businesses/<id:business_id>/contest-pledges", sponsor.PledgeListView.as_view()),
    path(
        "businesses/<id:business_id>/contest-pledges/<id:pledge_id>", sponsor.PledgeView.as_view()
    ),
    path("admin/contest-seasons", editor.SeasonListView.as_view()),
    path("admin/contest-seasons/<id:season_id>", editor.SeasonView.as_view()),
    path("admin/contest-seasons/<id:season_id>/answers", editor.SeasonAnswersView.as_view()),
    path("admin/contest-seasons/<id:season_id>/publish", editor.SeasonPublicationView.as_view()),
    path("admin/contest-seasons/<id:season_id>/end", editor.SeasonEndView.as_view()),
    path("admin/contest-pledges", editor.EditorPledgeListView.as_view()),
    path("admin/contest-pledges/<id:pledge_id>", editor.EditorPledgeView.as_view()),
]
