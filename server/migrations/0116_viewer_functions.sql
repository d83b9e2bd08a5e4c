-- A list repeats these lookups in several subqueries. PostgreSQL sets up every subquery of a plan
-- before it runs, but a function only when it is called.
CREATE FUNCTION is_active_moderator(user_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM users WHERE id = user_id AND role = 'moderator' AND NOT banned);
END
$$;

CREATE FUNCTION list_blocked_ids(user_id uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = user_id);
END
$$;

-- Null without a quote.
CREATE FUNCTION get_dong_per_yen() RETURNS numeric LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT buy_vnd FROM rate_quotes WHERE code = 'JPY' ORDER BY at DESC LIMIT 1);
END
$$;
