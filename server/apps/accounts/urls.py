from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify-code", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.AccountView.as_view()),
]
