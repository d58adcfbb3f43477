from django.db import migrations, models


class Migration(migrations.Migration):

    dependencies = [
        ('pricing', '0001_initial'),
    ]

    operations = [
        # Imports now drop such a URL, which would not fit into an entry of the new index.
        migrations.RunSQL(
            "UPDATE pricing_auctionsale SET url = '' WHERE octet_length(url) > 2048",
            reverse_sql=migrations.RunSQL.noop,
        ),
        # Removing an index blocks reads until the commit, so it follows the slow step.
        migrations.AddIndex(
            model_name='auctionsale',
            index=models.Index(fields=['bottling', '-sold_at', '-id'], include=('auction_house', 'currency', 'hammer', 'url'), name='sale_bottling_valuation'),
        ),
        migrations.RemoveIndex(
            model_name='auctionsale',
            name='sale_bottling_history',
        ),
    ]
