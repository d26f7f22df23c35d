from django.urls import include, path

from apps.businesses.views import admin, profile, team

console_patterns = [
    path("profile", profile.BusinessProfileView.as_view()),
    path("resubmit", profile.ResubmitView.as_view()),
    path("withdraw", profile.WithdrawView.as_view()),
    path("leave", team.LeaveTeamView.as_view()),
    path("team", team.TeamView.as_view()),
    path("team/<id:membership_id>", team.TeamMemberView.as_view()),
    path("invitations", team.InvitationsView.as_view()),
    path("invitations/<id:invitation_id>", team.SentInvitationView.as_view()),
]

urlpatterns = [
    path("me/businesses", profile.MyBusinessesView.as_view()),
    path("me/invitations/<id:invitation_id>", team.ReceivedInvitationView.as_view()),
    path("me/invitations/<id:invitation_id>/accept", team.AcceptInvitationView.as_view()),
    path("businesses/<id:business_id>/", include(console_patterns)),
    path("admin/businesses", admin.AdminBusinessListView.as_view()),
    path("admin/businesses/<id:business_id>", admin.AdminBusinessView.as_view()),
    path("admin/businesses/<id:business_id>/approve", admin.ApproveBusinessView.as_view()),
    path("admin/businesses/<id:business_id>/reject", admin.RejectBusinessView.as_view()),
    path("admin/businesses/<id:business_id>/suspend", admin.SuspendBusinessView.as_view()),
    path("admin/businesses/<id:business_id>/owners", admin.AssignOwnerView.as_view()),
    path(
        "admin/businesses/<id:business_id>/invitations/<id:invitation_id>",
        admin.OwnerInvitationView.as_view(),
    ),
]
