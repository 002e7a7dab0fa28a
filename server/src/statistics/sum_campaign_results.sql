-- Returns the results of the campaign $1 from day $2 to day $3: a row per day.
SELECT day, NULL::text AS channel, coalesce(click_count, 0) AS clicks,
    coalesce(conversion_count, 0) AS conversions, coalesce(commission, 0) AS earnings
FROM (SELECT * FROM campaign_daily_clicks WHERE campaign_id = $1 AND day BETWEEN $2 AND $3) AS daily_clicks
FULL JOIN (
    SELECT * FROM campaign_daily_conversions WHERE campaign_id = $1 AND day BETWEEN $2 AND $3
) AS daily_conversions USING (day)
