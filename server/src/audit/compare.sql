SELECT $1::text AS check_name, subject, field.key AS field,
    sum(CASE WHEN is_stored THEN coalesce(field.value::numeric, 0) ELSE 0 END) AS stored,
    sum(CASE WHEN is_stored THEN 0 ELSE coalesce(field.value::numeric, 0) END) AS expected
FROM (
    SELECT true AS is_stored, * FROM (TABLE stored EXCEPT TABLE expected) AS stored_only
    UNION ALL
    SELECT false, * FROM (TABLE expected EXCEPT TABLE stored) AS expected_only
) AS differing_row, jsonb_each_text(to_jsonb(differing_row) - 'is_stored' - 'subject') AS field
GROUP BY subject, field.key
HAVING sum(CASE WHEN is_stored THEN 1 ELSE -1 END * field.value::numeric) <> 0
ORDER BY subject, field.key
