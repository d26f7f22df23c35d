from apps.search_index.selectors import SearchRequest, search_documents


def search_ids(query, document_type):
    page = search_documents(query, [SearchRequest(types=[document_type])]).pages[0]
    return [entry.target_id for entry in page.entries]
