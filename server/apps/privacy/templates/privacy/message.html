{% extends "web/base.html" %}

{% block title %}{{ texts.title }} · Damga{% endblock %}

{% block content %}
<h1>{{ texts.title }}</h1>
<p class="secondary">{{ texts.message }}</p>
{% endblock %}
