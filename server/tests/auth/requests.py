EMAIL = "name@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request-code", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)
