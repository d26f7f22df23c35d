from django.urls import include, path

from apps.loyalty.views import cashier, passport, programs

console_patterns = [
    path("cashier", cashier.CashierSessionView.as_view()),
    path("stamps", programs.StampHistoryView.as_view()),
    path("stamps/totals", programs.CashierTotalsView.as_view()),
    path("stamps/<id:stamp_id>/undo", cashier.StampUndoView.as_view()),
    path("stamp-programs", programs.ProgramListView.as_view()),
    path("stamp-programs/<id:program_id>", programs.ProgramView.as_view()),
    path("stamp-programs/<id:program_id>/status", programs.ProgramStatusView.as_view()),
    path("stamp-programs/<id:program_id>/primary", programs.PrimaryProgramView.as_view()),
]

urlpatterns = [
    path("stamps", cashier.StampView.as_view()),
    path("passport", passport.PassportView.as_view()),
    path("passport/credential", passport.MemberCredentialView.as_view()),
    path("passport/history", passport.PassportHistoryView.as_view()),
    path("passport/cards/<id:card_id>/redeem", passport.CardRedemptionView.as_view()),
    path("businesses/<id:business_id>/", include(console_patterns)),
]
