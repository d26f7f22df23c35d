from django.urls import path

from apps.vouchers import views

urlpatterns = [
    path("me/vouchers/<id:voucher_id>", views.MyVoucherView.as_view()),
    path("businesses/<id:business_id>/vouchers/check", views.VoucherCheckView.as_view()),
    path("businesses/<id:business_id>/vouchers/collect", views.VoucherCollectionView.as_view()),
]
