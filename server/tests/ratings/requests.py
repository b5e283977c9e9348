def post_rating(client, headers, target_id, stars, target_type="place", **params):
    body = {"targetType": target_type, "targetId": target_id, "stars": stars}
    return client.post("/ratings", json=body, headers=headers, params=params).json()


def get_summary(client, target_id, target_type="place"):
    return client.get(f"/ratings/{target_type}/{target_id}").json()
