-- Returns the results of the link $1 from day $2 to day $3: a row per day, and a row per channel.
SELECT day, channel, sum(clicks)::bigint AS clicks, sum(conversions)::bigint AS conversions, sum(earnings) AS earnings
FROM (
    SELECT day, channel, click_count AS clicks, 0 AS conversions, 0 AS earnings
    FROM link_daily_clicks WHERE link_id = $1 AND day BETWEEN $2 AND $3
    UNION ALL
    SELECT day, channel, 0, conversion_count, commission
    FROM link_daily_conversions WHERE link_id = $1 AND day BETWEEN $2 AND $3
) AS daily
GROUP BY GROUPING SETS (day, channel)
ORDER BY earnings DESC, conversions DESC, clicks DESC, channel
