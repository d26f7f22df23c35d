from django.urls import path

from apps.reviews.views import business, editor, member, public

TARGET = "<slug:target_type>/<id:target_id>"
BUSINESS = "businesses/<id:business_id>"

urlpatterns = [
    path(f"review-targets/{TARGET}", public.ReviewOverviewView.as_view()),
    path(f"review-targets/{TARGET}/reviews", public.ReviewListView.as_view()),
    path("reviews/<id:review_id>/reports", member.ReviewReportView.as_view()),
    path(f"me/reviews/{TARGET}", member.OwnReviewView.as_view()),
    path("me/blocks", member.BlockListView.as_view()),
    path("me/blocks/<id:member_id>", member.BlockView.as_view()),
    path(f"{BUSINESS}/review-summary", business.BusinessReviewSummaryView.as_view()),
    path(f"{BUSINESS}/reviews", business.BusinessReviewListView.as_view()),
    path(f"{BUSINESS}/reviews/<id:review_id>/reply", business.ReviewReplyView.as_view()),
    path("admin/reported-reviews", editor.ReportedReviewListView.as_view()),
    path("admin/reviews/<id:review_id>/decision", editor.ReviewDecisionView.as_view()),
]
