async def test_sign_out_revokes_the_token(client, sign_in):
    account = await sign_in()

    await client.post("/auth/sign-out", headers=account.headers)

    assert (await client.post("/auth/sign-out", headers=account.headers)).status_code == 401
