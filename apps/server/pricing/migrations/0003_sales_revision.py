from django.db import migrations, models

# Triggers cover every writer, and the new token commits together with the change. A token is
# random, so that one from a transaction that was rolled back never returns.
CREATE_TRIGGERS_SQL = """
INSERT INTO pricing_salesrevision (id, token) VALUES (1, gen_random_uuid());

CREATE FUNCTION renew_sales_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'TRUNCATE' THEN
        IF NOT EXISTS (SELECT FROM changed_rows) THEN
            RETURN NULL;
        END IF;
    END IF;
    INSERT INTO pricing_salesrevision (id, token) VALUES (1, gen_random_uuid())
        ON CONFLICT (id) DO UPDATE SET token = excluded.token;
    RETURN NULL;
END $$;

CREATE TRIGGER sales_inserted AFTER INSERT ON pricing_auctionsale
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION renew_sales_revision();
CREATE TRIGGER sales_updated AFTER UPDATE ON pricing_auctionsale
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION renew_sales_revision();
CREATE TRIGGER sales_deleted AFTER DELETE ON pricing_auctionsale
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION renew_sales_revision();
CREATE TRIGGER sales_truncated AFTER TRUNCATE ON pricing_auctionsale
    EXECUTE FUNCTION renew_sales_revision();
CREATE TRIGGER houses_updated AFTER UPDATE ON pricing_auctionhouse
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION renew_sales_revision();
"""


class Migration(migrations.Migration):

    dependencies = [
        ('pricing', '0002_index_sales_for_valuation'),
    ]

    operations = [
        migrations.CreateModel(
            name='SalesRevision',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('token', models.UUIDField()),
            ],
        ),
        migrations.RunSQL(
            [CREATE_TRIGGERS_SQL], reverse_sql="DROP FUNCTION renew_sales_revision CASCADE"
        ),
    ]
