{% extends "web/base.html" %}

{% block title %}{{ texts.unsubscribe }} · Damga{% endblock %}

{% block content %}
<h1>{{ texts.unsubscribe_title }}</h1>
<p class="secondary">{{ texts.topic }}</p>
<form method="post"><button class="button">{{ texts.unsubscribe }}</button></form>
{% endblock %}
