{# Repeated for every item, so it is styled by element and uses few classes. #}
<article>
  <div>
    {% if item.photo %}<img src="{{ item.photo.small_url }}" alt="" loading="lazy">{% endif %}
    <div>
      <h3>{{ item.name }}</h3>
      {% for paragraph in item.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
      {% for label in item.warning_labels %}<mark>{{ label }}</mark>{% endfor %}
      {% for label in item.fact_labels %}<em>{{ label }}</em>{% endfor %}
    </div>
  </div>
  <ul>
    {% for size in item.sizes %}
    <li>
      <div>
        {% if size.label %}<span>{{ size.label }}</span>{% endif %}
        {% for label in size.allergen_labels %}{% if size.is_allergen_free %}<small>{{ label }}</small>{% else %}<i>{{ label }}</i>{% endif %}{% endfor %}
      </div>
      {% if size.is_available %}<b>{{ size.price }}</b>{% else %}<mark>{{ texts.sold_out }}</mark><s>{{ size.price }}</s>{% endif %}
    </li>
    {% endfor %}
  </ul>
</article>
